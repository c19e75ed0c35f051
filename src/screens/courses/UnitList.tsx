import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useOpenLink } from "@/hooks/links";
import type { Course, CourseUnit } from "@/services/generated/api.schemas";

import { describeMaterial } from "./materialLinks";
import { UnitNumber } from "./UnitNumber";

interface UnitListProps {
  course: Course;
  isEditable: boolean;
}

export function UnitList({ course, isEditable }: UnitListProps) {
  const navigation = useNavigation();
  const units = course.units.filter((unit) => !unit.archived);
  if (units.length === 0) {
    return (
      <EmptyState
        icon="format-list-numbered"
        title={t`No units yet`}
        message={
          isEditable
            ? t`Paste your syllabus as a list, or add units one at a time.`
            : t`Units appear here once an admin adds them.`
        }
      />
    );
  }
  const reorderButton = (
    <Button
      label={t`Reorder`}
      icon="swap-vertical"
      variant="text"
      isCompact
      requiresConnection
      onPress={() => navigation.navigate("UnitOrder", { course })}
    />
  );
  return (
    <>
      <SectionHeading title={t`Units`} action={isEditable && units.length > 1 && reorderButton} />
      <ListCard>
        {units.map((unit) => (
          <UnitRow key={unit.id} course={course} unit={unit} isEditable={isEditable} />
        ))}
      </ListCard>
    </>
  );
}

function UnitRow({ course, unit, isEditable }: UnitListProps & { unit: CourseUnit }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const materialUrl = unit.material_url;
  const content = {
    leading: course.ordered && <UnitNumber seq={unit.seq} />,
    title: unit.title,
    description: describeMaterial(materialUrl),
  };
  if (isEditable) {
    return (
      <ListRow {...content} onPress={() => navigation.navigate("UnitForm", { course, unit })} />
    );
  }
  return (
    <ListRow
      {...content}
      trailing={
        materialUrl !== null && (
          <IconButton
            icon="open-in-new"
            aria-label={t`Open material for ${{ unitTitle: unit.title }}`}
            variant="trailing"
            onPress={() => openLink(materialUrl)}
          />
        )
      }
    />
  );
}
