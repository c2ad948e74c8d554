import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '@/components/identity/document-icons';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import type { DocumentType } from '@/lib/api/generated';
import { BACK_SIDE_RULES, DOCUMENT_TYPES } from '@/lib/identity/document-rules';

interface DocumentTypeOptionsProps {
  value?: DocumentType;
  onChange(docType: DocumentType): void;
}

export function DocumentTypeOptions({ value, onChange }: DocumentTypeOptionsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {DOCUMENT_TYPES.map((docType) => (
        <Fragment key={docType}>
          <OptionRow
            role="radio"
            icon={DOCUMENT_ICONS[docType]}
            label={t(`onboarding.documentType.${docType}`)}
            description={t(`onboarding.identity.sides.${BACK_SIDE_RULES[docType]}`)}
            isChecked={docType === value}
            onPress={() => onChange(docType)}
          />
          {docType === value && <DocumentNotice docType={docType} onChange={onChange} />}
        </Fragment>
      ))}
    </Column>
  );
}

function DocumentNotice({
  docType,
  onChange,
}: { docType: DocumentType } & Pick<DocumentTypeOptionsProps, 'onChange'>) {
  const { t } = useTranslation();
  if (docType === 'my_number_card') {
    return (
      <Banner
        tone="warning"
        title={t('onboarding.identity.notice.my_number_card.title')}
        message={t('onboarding.identity.notice.my_number_card.message')}
      />
    );
  }
  if (docType === 'residence_card') {
    return (
      <Banner
        tone="info"
        title={t('onboarding.identity.notice.residence_card.title')}
        message={t('onboarding.identity.notice.residence_card.message')}
        action={{
          label: t('onboarding.identity.notice.residence_card.action'),
          onPress: () => onChange('my_number_card'),
        }}
      />
    );
  }
  return null;
}
