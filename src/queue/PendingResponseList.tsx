/** The signed-in owner's queued responses to `templateId`. */
export default function PendingResponseList(_props: {
  templateId: string;
  shareSlug: string | null;
}) {
  return null;
}
