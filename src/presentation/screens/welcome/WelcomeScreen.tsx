import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLES } from '../../../domain/entities/settings';
import { RestoreBackupButton } from '../../components/backup/RestoreBackupButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Field } from '../../components/common/Field';
import { FormContent } from '../../components/common/FormContent';
import { Illustration } from '../../components/common/Illustration';
import {
  PlainScreen,
  plainScreenStyles,
} from '../../components/common/PlainScreen';
import { TextField } from '../../components/common/TextField';
import { RoleCard } from '../../components/settings/RoleCard';
import {
  INITIAL_PROFILE_VALUES,
  PROFILE_SCHEMA,
} from '../../forms/profileForm';
import { convertForm, validateForm } from '../../forms/validateForm';
import { commonMessages } from '../../i18n/commonMessages';
import { settingsMessages } from '../../i18n/settingsMessages';
import { welcomeMessages } from '../../i18n/welcomeMessages';

export const WelcomeScreen = (): ReactNode => {
  const navigation = useNavigation();
  const { values, errors, setFieldValue, submitForm } = useFormik({
    initialValues: INITIAL_PROFILE_VALUES,
    validate: profile => validateForm(PROFILE_SCHEMA, profile),
    onSubmit: profile =>
      navigation.navigate(
        'NotificationRequest',
        convertForm(PROFILE_SCHEMA, profile),
      ),
  });

  const footer = (
    <>
      <Button label={welcomeMessages.continue} onPress={submitForm} />
      <RestoreBackupButton />
    </>
  );

  return (
    <PlainScreen>
      <FormContent footer={footer} footerStyle={plainScreenStyles.footer}>
        <View style={styles.brand}>
          <Illustration name="logo" size={56} />
          <AppText variant="headline">{commonMessages.appName}</AppText>
        </View>
        <View style={styles.introduction}>
          <AppText role="heading" variant="hero">
            {welcomeMessages.headlineStart}
            <AppText variant="hero" color="accent">
              {welcomeMessages.headlineEnd}
            </AppText>
          </AppText>
          <AppText color="textSecondary">
            {welcomeMessages.introduction}
          </AppText>
        </View>
        <Field label={welcomeMessages.roleLabel}>
          {ROLES.map(role => (
            <RoleCard
              key={role}
              role={role}
              isSelected={role === values.role}
              onSelect={() => setFieldValue('role', role)}
            />
          ))}
        </Field>
        <TextField
          label={welcomeMessages.displayNameLabel}
          placeholder={settingsMessages.texts.displayName.placeholder}
          autoCapitalize="words"
          value={values.displayName}
          error={errors.displayName}
          onChange={displayName => setFieldValue('displayName', displayName)}
        />
      </FormContent>
    </PlainScreen>
  );
};

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: -10,
    paddingVertical: 8,
  },
  introduction: { gap: 10, paddingBottom: 4 },
});
