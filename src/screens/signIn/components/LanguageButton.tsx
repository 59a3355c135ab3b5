import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {Tag} from '../../../components/base/Tag';
import {Global} from '../../../constants/icons';
import {useLanguageSelect} from '../../../hooks/useLanguageSelect';

export function LanguageButton() {
  const languageSelect = useLanguageSelect();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={languageSelect.title}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center active:opacity-60">
        <View className="rounded-2xl bg-heroMiddle">
          <Tag tone="hero" icon={Global} label={languageSelect.title} />
        </View>
      </Pressable>
      {isOpen && (
        <OptionSheet {...languageSelect} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
