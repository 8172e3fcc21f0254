import { TextField } from '../Form/TextField';

export function AmountField(fieldProps) {
  return <TextField prefix="HK$" inputMode="decimal" {...fieldProps} />;
}
