import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAppSelector} from '../../redux/hooks';
import {selectFavourites} from '../../redux/savedSlice';
import {Button} from '../../ui/Button';
import {useRouteFromFavourites} from '../route/useRouteFromFavourites';
import {MarkList} from './MarkList';

export function FavouriteList(): ReactElement {
  const favourites = useAppSelector(selectFavourites);
  const routeAction = useRouteFromFavourites();
  return (
    <MarkList
      kind="favourites"
      marks={favourites}
      headerAction={
        routeAction && (
          <Button
            {...routeAction}
            variant="text"
            icon="walk-outline"
            isCompact
            style={styles.routeButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({routeButton: {flexShrink: 1}});
