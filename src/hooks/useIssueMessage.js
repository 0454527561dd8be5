import { useTranslation } from 'react-i18next';

/** Returns `getIssueMessage(issue)`: one sentence on what blocks Next or an export. */
export function useIssueMessage() {
  const { t } = useTranslation();

  return function getIssueMessage({ field, code, maxLength }) {
    if (code === 'required') return t(`proposal.missing.${field}`);
    const message = t(`validation.${code}`, { maxLength });
    return code === 'tooLong'
      ? t('proposal.fieldIssue', {
          field: t(`proposal.fields.${field}`),
          message,
        })
      : message;
  };
}
