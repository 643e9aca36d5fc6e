import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Card } from './Card';

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
