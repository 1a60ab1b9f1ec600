import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<RowProps, 'title' | 'subtitle'> {
  selected: boolean;
  onPress(): void;
}

/** One option of a list whose container has the `radiogroup` role. */
export function RadioRow({ title, subtitle, selected, onPress }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress}>
      <Row
        leading={<Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} />}
        title={title}
        subtitle={subtitle}
      />
    </Touchable>
  );
}
