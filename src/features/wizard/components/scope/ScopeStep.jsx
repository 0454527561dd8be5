import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ScrollBody from '../../../../components/layout/ScrollBody';
import { scopeStepSchema } from '../../../../domain/schemas/proposalSchemas';
import { SIZES } from '../../../../theme/metrics';
import { useStepForm } from '../../hooks/useStepForm';
import StepLayout from '../layout/StepLayout';
import StepHeading from '../StepHeading';
import StructuredTextField from './StructuredTextField';

export default function ScopeStep() {
  const { t } = useTranslation();
  const form = useStepForm(scopeStepSchema);

  return (
    <StepLayout>
      <ScrollBody>
        <StepHeading
          title={t('wizard.scope.title')}
          subtitle={t('wizard.scope.subtitle')}
        />
        <StructuredTextField
          form={form}
          name="intro"
          label={t('proposal.fields.intro')}
          placeholder={t('wizard.scope.introPlaceholder')}
        />
        <StructuredTextField
          form={form}
          name="scope"
          label={t('proposal.fields.scope')}
          placeholder={t('wizard.scope.scopePlaceholder')}
          hint={t('wizard.scope.markerHint')}
          style={styles.scope}
        />
      </ScrollBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  scope: { minHeight: SIZES.input * 4 },
});
