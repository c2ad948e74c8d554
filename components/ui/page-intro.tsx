import { Column } from './layout';
import { PhraseText } from './phrase-text';

/** The title and subtitle at the top of a form. */
export function PageIntro({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="sm">
      <PhraseText role="heading" variant="pageTitle">
        {title}
      </PhraseText>
      <PhraseText color="textSecondary">{subtitle}</PhraseText>
    </Column>
  );
}
