import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { SPACING } from '../ui/tokens';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The results render at a lower priority, so that they never delay a keystroke.
  const deferredText = useDeferredValue(text);
  return (
    <Screen title={t('search.title')}>
      <View style={styles.field}>
        <TextField
          isLabelHidden
          role="searchbox"
          label={t('search.field')}
          placeholder={t('search.field')}
          value={text}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setText}
        />
      </View>
      <SearchResults text={deferredText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
