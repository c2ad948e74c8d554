import { PhraseText, type PhraseTextProps } from './phrase-text';

export function CenteredText(props: Omit<PhraseTextProps, 'isCentered'>) {
  return <PhraseText {...props} isCentered />;
}
