import type {ReactElement} from 'react';

import {useExternalActions} from '../../providers/useExternalActions';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';

interface LinkRowProps {
  label: string;
  description: string;
  url: string;
}

/** Opens `url` in the browser. */
export function LinkRow({url, ...rowProps}: LinkRowProps): ReactElement {
  const {openUrl} = useExternalActions();
  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}
