import {ScrollView, StyleSheet} from 'react-native';
import {ChoiceTile} from '../../controls/ChoiceTile';
import {TextField} from '../../controls/TextField';
import {t, translateDefinition} from '../../locale/Locale';
import {space} from '../../theme/Theme';
import {distinct} from '../../utilities/Lists';
import {matchesQuery} from '../../utilities/Text';

export function TextInput({field, frame, recent = [], value, onChange, onFocus, onBlur}) {
  const text = value ?? '';
  const offers = distinct([...recent, ...(field.suggestions ?? []).map(translateDefinition)]).filter(
    (offer) => offer !== text && matchesQuery(offer, text),
  );
  return (
    <>
      <TextField
        {...frame}
        multiline={field.multiline}
        autoCorrect={Boolean(field.multiline)}
        value={text}
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {offers.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.offers}
          contentContainerStyle={[styles.spaced, styles.inset]}>
          {offers.map((offer) => (
            <ChoiceTile
              key={offer}
              role="button"
              label={t('form.useValue', {value: offer})}
              icon={recent.includes(offer) ? 'history' : undefined}
              text={offer}
              onPress={() => onChange(offer)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: space.sm},
  // A ScrollView would take up its parent's spare height, and stretch the tiles.
  offers: {flexGrow: 0, marginHorizontal: -space.md},
  inset: {paddingHorizontal: space.md},
});
