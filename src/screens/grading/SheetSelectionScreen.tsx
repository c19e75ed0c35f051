import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useToday } from "@/hooks/academyTime";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { selectSheet } from "@/state/gradingStore";

function createSelectionSchema(today: string) {
  return z.object({
    classId: z.string(),
    date: z.string().refine((date) => date <= today, "Choose today or an earlier date."),
  });
}

export function SheetSelectionScreen({ route }: StackScreenProps<"GradingSelection">) {
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSelectionSchema(today)),
    mode: "onChange",
    defaultValues: { classId: route.params.classId, date: today },
  });
  const { field: classField } = useController({ control, name: "classId" });
  const openSheet = handleSubmit((sheetKey) => {
    selectSheet(sheetKey);
    closeScreen();
  });

  return (
    <Screen
      title="Class and date"
      overline="Grading"
      footer={<Button label="Open" onPress={() => void openSheet()} />}
    >
      <ScrollBody>
        <Card>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label="Date"
            hint="A day without a lesson works too, for home study or a retest."
          />
        </Card>
        <SectionHeading title="Class" />
        <ListCard>
          {route.params.classes.map((courseClass) => (
            <OptionRow
              key={courseClass.id}
              role="radio"
              label={courseClass.name}
              description={courseClass.teacher_name ?? "No teacher"}
              isSelected={courseClass.id === classField.value}
              onPress={() => classField.onChange(courseClass.id)}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
