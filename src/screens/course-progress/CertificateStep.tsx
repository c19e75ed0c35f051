import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import type { CourseProgressDetail } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";

import { getLineStyle } from "./lineStyles";
import { StepButton } from "./StepButton";
import { StepLayout } from "./StepLayout";

interface CertificateStepProps {
  studentId: string;
  courseId: string;
  detail: CourseProgressDetail;
}

/** The step after the last unit. */
export function CertificateStep({ studentId, courseId, detail }: CertificateStepProps) {
  const navigation = useNavigation();
  const { certificate, steps } = detail;
  const openCertificate = () => navigation.navigate("Certificate", { studentId, courseId });
  return (
    <StepLayout index={steps.length} lineAbove={getLineStyle(steps.at(-1))}>
      {certificate ? (
        <StepButton
          marker={{ state: "current", symbol: "trophy" }}
          statusLabel={t`Earned`}
          title={t`Certificate`}
          highlight={t`See and share`}
          details={formatFullDate(certificate.completed_on)}
          onPress={openCertificate}
        />
      ) : (
        <StepButton
          marker={{ state: "pending", symbol: "trophy-outline" }}
          statusLabel={t`Not earned yet`}
          title={t`Certificate`}
          details={t`When every unit is completed`}
          onPress={openCertificate}
        />
      )}
    </StepLayout>
  );
}
