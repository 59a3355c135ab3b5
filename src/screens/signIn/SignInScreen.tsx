import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useBottomInset} from '../../hooks/useBottomInset';
import {CodeForm} from './components/CodeForm';
import {CredentialsForm} from './components/CredentialsForm';
import {SignInHero} from './components/SignInHero';

/** Space between the caret and the keyboard, enough for the main button. */
const KEYBOARD_OFFSET = 130;

export function SignInScreen() {
  const paddingBottom = useBottomInset();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <View className="flex-1 bg-card">
      <StatusBar barStyle="light-content" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <SignInHero />
        <View
          className="-mt-8 gap-3 rounded-t-4xl bg-card px-5 pt-7"
          style={{paddingBottom}}>
          {isCodeSent ? (
            <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
          ) : (
            <CredentialsForm
              initialEmail={email}
              onCodeSent={recipient => {
                setEmail(recipient);
                setIsCodeSent(true);
              }}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
