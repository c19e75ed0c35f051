import { ConversationScreen } from "@/screens/conversation/ConversationScreen";

import { Stack } from "../stack";

export const conversationsRoutes = (
  <Stack.Screen name="Conversation" component={ConversationScreen} />
);
