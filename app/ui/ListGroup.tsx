import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {spacing} from '../styles/tokens';
import {Card} from './Card';
import {Text} from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function ListGroup({title, children}: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  title: {marginHorizontal: spacing.xs},
});
