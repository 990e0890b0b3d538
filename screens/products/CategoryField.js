import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormField } from '../../components/FormField';
import { useCategories } from '../../hooks/useCatalog';
import { suggestCategories } from '../../utils/categories';

/** Edits a form's `category`, and suggests the existing ones that match what is typed. */
export function CategoryField({ form, ...props }) {
  const { t } = useTranslation();
  const suggestions = suggestCategories(useCategories(), form.values.category);
  return (
    <>
      <FormField form={form} name="category" label={t('products.category')} {...props} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((category) => (
            <Chip key={category} label={category} onPress={() => form.setFieldValue('category', category)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
