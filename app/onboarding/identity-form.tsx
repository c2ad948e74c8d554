import { useNavigation } from '@react-navigation/native';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, Section } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useIsOnline } from '@/lib/api/connectivity';
import { useSubmitIdentityMutation } from '@/lib/api/identity';
import { useMe } from '@/lib/api/me';
import { formatDate } from '@/lib/format/dates';
import { BACK_SIDE_RULES } from '@/lib/identity/document-rules';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';

import { DocumentPhotoTile } from './document-photo-tile';
import { DocumentTypeOptions } from './document-type-options';
import { IdentityFormIntro } from './identity-form-intro';
import { type IdentityDraft, useIdentityDraft } from './use-identity-draft';

function findMissingInput({ docType, front, back }: IdentityDraft) {
  if (!docType) return 'docType';
  if (!front) return docType === 'passport' ? 'photoPage' : 'front';
  if (!back && BACK_SIDE_RULES[docType] === 'required') return 'back';
  return null;
}

export function IdentityForm() {
  const { t } = useTranslation();
  const me = useMe();
  const isOnline = useIsOnline();
  const { draft, setDocType, setPhoto } = useIdentityDraft(me.id);
  const submission = useSubmitIdentityMutation();
  if (!draft) return null;

  const { docType, front, back } = draft;
  const blocker = findMissingInput(draft) ?? (isOnline ? null : 'offline');
  const progressText = t('onboarding.identity.sending', {
    percent: Math.round(submission.progress * 100),
  });
  const blockerText = blocker ? t(`onboarding.identity.hint.${blocker}`) : undefined;

  function submitDocument() {
    if (docType && front)
      submission.mutate({ docType, frontPhotoName: front, backPhotoName: back });
  }

  const footer = (
    <Footer
      hint={submission.isPending ? progressText : blockerText}
      error={submission.error && !blocker ? getPhotoErrorMessage(submission.error) : undefined}
    >
      {submission.isPending && <ProgressBar fraction={submission.progress} label={progressText} />}
      <Button
        label={t('onboarding.identity.submit')}
        isDisabled={blocker !== null}
        isPending={submission.isPending}
        onPress={submitDocument}
      />
    </Footer>
  );

  return (
    <ScrollBody footer={footer}>
      <IdentityFormIntro />
      <Column gap="xxl" style={submission.isPending && styles.locked}>
        <Section title={t('onboarding.identity.documentHeading')}>
          <DocumentTypeOptions value={docType} onChange={setDocType} />
        </Section>
        {docType && (
          <Section title={t('onboarding.identity.photosHeading')}>
            <Row gap="md" style={styles.tiles}>
              <DocumentPhotoTile
                docType={docType}
                side="front"
                photoName={front}
                onChange={(name) => setPhoto('front', name)}
              />
              {BACK_SIDE_RULES[docType] !== 'refused' && (
                <DocumentPhotoTile
                  docType={docType}
                  side="back"
                  photoName={back}
                  onChange={(name) => setPhoto('back', name)}
                />
              )}
            </Row>
          </Section>
        )}
        <ProfileSummary />
      </Column>
      <IconText isParagraph icon={LockSimpleIcon} text={t('onboarding.identity.privacy')} />
      <UnsavedChangesGuard isActive={Boolean(front ?? back)} />
    </ScrollBody>
  );
}

function ProfileSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Card>
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="metadata" color="textSecondary">
            {t('onboarding.identity.profileHeading')}
          </Text>
          <Text variant="cardTitle">{me.full_name}</Text>
          {me.birth_date && <Text color="textSecondary">{formatDate(me.birth_date, 'date')}</Text>}
        </Column>
        <Button
          label={t('onboarding.identity.editProfile')}
          accessibleName={t('onboarding.identity.editProfileName')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start' },
  locked: { pointerEvents: 'none' },
});
