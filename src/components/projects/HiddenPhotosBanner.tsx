import { PhotoConsentBanner } from "@/components/consent/PhotoConsentBanner";
import { useAccount } from "@/hooks/account";

/** Explains to a guardian why a project has no photo. It renders nothing for staff. */
export function HiddenPhotosBanner({ studentId }: { studentId: string }) {
  const child = useAccount().children.find(({ id }) => id === studentId);
  return child && <PhotoConsentBanner child={child} />;
}
