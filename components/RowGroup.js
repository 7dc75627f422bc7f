import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** Rows with dividers between them, on a card unless `isPlain`. */
export default function RowGroup({ isPlain = false, children, ...viewProps }) {
  const Container = isPlain ? View : Card;

  return (
    <Container style={styles.group} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
