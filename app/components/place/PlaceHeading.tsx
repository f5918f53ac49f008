import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {PlaceEntry} from '../../domain/place/types';
import {useFormatters} from '../../providers/useFormatters';
import {spacing} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {useTitleFocus} from '../../ui/overlay/OverlayLayer';
import {Tag} from '../../ui/Tag';
import {ArticleText, type LocalizedText} from './ArticleText';
import {PlaceDistance} from './PlaceDistance';
import {usePlaceCaption} from './usePlaceCaption';
import {useReadAloud} from './useReadAloud';

interface PlaceHeadingProps {
  entry: PlaceEntry;
  /** What Read aloud speaks; an empty text hides the button. */
  summary: LocalizedText;
}

export function PlaceHeading({
  entry,
  summary,
}: PlaceHeadingProps): ReactElement {
  const {t} = useTranslation('place');
  const {formatLanguage} = useFormatters();
  const {description, languageName} = usePlaceCaption(entry);
  const {isSpeaking, toggleSpeech} = useReadAloud(summary.text, summary.lang);
  const titleRef = useTitleFocus();
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <ArticleText
          ref={titleRef}
          role="heading"
          variant="sheetTitle"
          lang={entry.lang}>
          {entry.title}
        </ArticleText>
        <ArticleText
          variant="secondary"
          color="textSecondary"
          lang={entry.lang}>
          {description}
        </ArticleText>
        <PlaceDistance place={entry} showsWalkingTime />
        {languageName !== null && (
          <View style={styles.language}>
            <Tag
              icon="language"
              label={t('articleLanguage', {
                language: formatLanguage(entry.lang),
              })}
            />
          </View>
        )}
      </View>
      {summary.text !== '' && (
        <IconButton
          variant="tonal"
          icon={isSpeaking ? 'stop' : 'volume-medium-outline'}
          color={isSpeaking ? 'accentText' : 'textPrimary'}
          label={t(isSpeaking ? 'stopReading' : 'readAloud')}
          onPress={toggleSpeech}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.xs, flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1, gap: 2},
  language: {marginTop: spacing.xs, alignItems: 'flex-start'},
});
