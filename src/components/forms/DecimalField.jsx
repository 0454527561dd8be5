import {
  formatDecimalInput,
  parseDecimalInput,
} from '../../domain/decimalInput';
import TextField from './TextField';

/** The form value is the typed text. `inputFormat` is one of the formatter's input formats. */
export default function DecimalField({ inputFormat, ...fieldProps }) {
  function normalizeText(text) {
    const { value, error } = parseDecimalInput(text, inputFormat);
    return error ? text : formatDecimalInput(value, inputFormat);
  }

  return (
    <TextField
      inputMode={inputFormat.maxFractionDigits > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      formatOnBlur={normalizeText}
      {...fieldProps}
    />
  );
}
