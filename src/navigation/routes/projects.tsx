import { ProjectScreen } from "@/screens/projects/detail/ProjectScreen";
import { ProjectFormScreen } from "@/screens/projects/form/ProjectFormScreen";
import { ProjectsScreen } from "@/screens/projects/ProjectsScreen";

import { Stack } from "../stack";

export const projectsRoutes = (
  <>
    <Stack.Screen name="Project" component={ProjectScreen} />
    <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
    <Stack.Screen name="Projects" component={ProjectsScreen} />
  </>
);
