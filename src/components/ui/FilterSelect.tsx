import type { ReactNode } from 'react';

import { ChipPill } from './Chip';
import { Select, type ChoiceProps } from './Select';

interface Props<Value> extends ChoiceProps<Value | undefined> {
  /** The option that turns the filter off, such as "All floors". */
  allLabel: string;
}

export function FilterSelect<Value>({ allLabel, options, ...choice }: Props<Value>): ReactNode {
  const selectedOption = options.find((option) => option.value === choice.value);
  return (
    <Select {...choice} options={[{ value: undefined, label: allLabel }, ...options]}>
      <ChipPill
        label={selectedOption?.label ?? choice.label}
        isSelected={selectedOption !== undefined}
        trailingIcon="chevron-down"
      />
    </Select>
  );
}
