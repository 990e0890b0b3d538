import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

const MAX_FIELDS_IN_VIEW = 3;

/**
 * Returns a Formik form that keeps what was typed when onSubmit fails. A refusal whose code is in
 * fieldsByErrorCode appears beside that field, and any other failure as a toast.
 */
export function useForm({ initialValues, validationSchema, onSubmit, fieldsByErrorCode = {} }) {
  const { t } = useTranslation();
  const { showError, showFailure } = useToast();
  const getErrorMessage = useErrorMessage();
  // isSubmitting updates too late for a second tap in the same frame.
  const pendingSubmission = useRef(null);

  const form = useFormik({
    initialValues,
    validationSchema,
    async onSubmit(values, { setStatus }) {
      try {
        await onSubmit(values);
      } catch (error) {
        const field = fieldsByErrorCode[error.code];
        if (field) {
          setStatus({ field, value: values[field], message: getErrorMessage(error) });
          pointToErrors();
        } else {
          showError(error);
        }
      }
    },
  });

  // In a long form, the field with the error may be scrolled out of view.
  function pointToErrors() {
    if (Object.keys(initialValues).length > MAX_FIELDS_IN_VIEW) {
      showFailure(t('validation.checkFields'));
    }
  }

  async function validateAndSubmit() {
    await form.submitForm();
    if (Object.keys(await form.validateForm()).length > 0) {
      pointToErrors();
    }
  }

  /** Returns the translated error to show beside the field. A refusal lasts until the field's value changes. */
  function getError(name) {
    if (form.status?.field === name && form.status.value === form.values[name]) {
      return form.status.message;
    }
    const { touched, error } = form.getFieldMeta(name);
    return (touched || form.submitCount > 0) && error ? t(error) : undefined;
  }

  return {
    ...form,
    getError,

    /** Returns the props that bind a select, segment or switch to the value `name`. */
    bindChoice: (name) => ({ value: form.values[name], onChange: (value) => form.setFieldValue(name, value) }),

    submit() {
      pendingSubmission.current ??= validateAndSubmit().finally(() => {
        pendingSubmission.current = null;
      });
      return pendingSubmission.current;
    },
  };
}
