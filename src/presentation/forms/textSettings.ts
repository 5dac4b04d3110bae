import Droplets from 'lucide-react-native/icons/droplets';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import User from 'lucide-react-native/icons/user';
import { LONG_TEXT_SCHEMA, NAME_SCHEMA } from '../../data/schemas/textSchemas';

/** The settings that are free text. */
export const TEXT_SETTINGS = {
  displayName: { icon: User, schema: NAME_SCHEMA, isMultiline: false },
  messageFooterText: {
    icon: MessageSquareText,
    schema: LONG_TEXT_SCHEMA,
    isMultiline: true,
  },
  aftercareInstructions: {
    icon: Droplets,
    schema: LONG_TEXT_SCHEMA,
    isMultiline: true,
  },
};

export type TextSettingName = keyof typeof TEXT_SETTINGS;
