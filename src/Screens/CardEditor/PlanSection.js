import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Badge from '../../Components/Badge';
import Panel from '../../Components/Panel';
import { hasPlan } from '../../Utils/cardFormSchema';
import { findProvider } from '../../Utils/providerCatalog';
import CurrencyField from './CurrencyField';
import FieldRow from './FieldRow';
import FormTextField from './FormTextField';
import PresetField from './PresetField';
import RenewalDayField from './RenewalDayField';

function PlanSection({ providerId }) {
  const { t } = useTranslation();
  const { clearErrors } = useFormContext();
  const isPlanSet = useWatch({ name: 'price', compute: hasPlan });
  const presets = findProvider(providerId)?.presets ?? [];

  function handlePriceEdit(priceText) {
    if (!hasPlan(priceText)) {
      clearErrors('renewalDay');
    }
  }

  return (
    <Panel
      icon="event"
      title={t('editor.plan.title')}
      accessory={
        !isPlanSet && <Badge tone="neutral" label={t('editor.plan.none')} />
      }
    >
      {presets.length > 0 && <PresetField presets={presets} />}
      <FieldRow>
        <FormTextField
          name="price"
          width={110}
          label={t('editor.plan.price')}
          placeholder={t('editor.optional')}
          inputMode="decimal"
          onEdit={handlePriceEdit}
        />
        <CurrencyField />
        <RenewalDayField />
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t(isPlanSet ? 'editor.plan.removeHint' : 'editor.plan.addHint')}
      </AppText>
    </Panel>
  );
}

export default PlanSection;
