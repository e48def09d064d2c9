import type { Mail } from './context';

interface MailDraft {
  to: string;
  subject: string;
  paragraphs: string[];
}

const collapseWhitespace = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** A line break typed into a name can neither add a header nor forge a paragraph. */
export const buildMail = ({ to, subject, paragraphs }: MailDraft): Mail => ({
  to,
  subject: collapseWhitespace(subject),
  text: paragraphs.map(collapseWhitespace).join('\n\n'),
});
