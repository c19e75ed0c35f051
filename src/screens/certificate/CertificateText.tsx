import { plural } from "@lingui/core/macro";
import type { ComponentProps } from "react";

import { Text } from "@/components/ui/Text";

const MAX_SHORT_NAME_LENGTH = 16;

interface CertificateTextProps {
  studentName: string;
  courseTitle: string;
  unitCount: number;
}

/** One message, in which each language gives the name and the course a line in its own order. */
export function CertificateText({ studentName, courseTitle, unitCount }: CertificateTextProps) {
  const message = plural(unitCount, {
    one: `${studentName}\nfinished the course\n${courseTitle}`,
    other: `${studentName}\nfinished all # units of\n${courseTitle}`,
  });

  function getLineProps(line: string): ComponentProps<typeof Text> {
    if (line === studentName) {
      const variant = line.length > MAX_SHORT_NAME_LENGTH ? "title" : "display";
      return { role: "heading", variant, maxFontSizeMultiplier: 1.4 };
    }
    return line === courseTitle ? { variant: "title" } : { color: "textSecondary" };
  }

  return message.split("\n").map((line, index) => (
    <Text key={index} isCentered {...getLineProps(line)}>
      {line}
    </Text>
  ));
}
