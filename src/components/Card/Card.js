import { View } from 'react-native';

import { styles } from './styles';
import { SectionHeading } from '../SectionHeading/SectionHeading';
import { Touchable } from '../Touchable/Touchable';

/** A white card. With `onPress` the whole card is a button; `isList` suits a DividedList as its content. */
export function Card({ title, subtitle, action, isList, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isList && styles.listCard, isList && !title && styles.untitledListCard, style]}
      {...containerProps}
    >
      {title && <SectionHeading title={title} subtitle={subtitle} action={action} />}
      {children}
    </Container>
  );
}
