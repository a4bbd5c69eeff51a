import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import Shapes from 'lucide-react-native/icons/shapes';
import Trees from 'lucide-react-native/icons/trees';
import Type from 'lucide-react-native/icons/type';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {Screen} from '../components/common/Screen';
import {SettingsGroup, SettingsList} from '../components/settings/SettingsGroup';
import {ButtonRow} from '../components/settings/SettingsRow';
import type {ScreenProps} from '../navigation/routes';

const CREDITS = [
  {key: 'openStreetMap', icon: MapIcon, url: 'https://www.openstreetmap.org/copyright'},
  {key: 'wikipedia', icon: BookOpen, url: 'https://creativecommons.org/licenses/by-sa/4.0/'},
  {key: 'parkService', icon: Trees, url: 'https://www.nps.gov/aboutus/disclaimer.htm'},
  {key: 'naturalEarth', icon: Globe, url: 'https://www.naturalearthdata.com/about/terms-of-use/'},
  {key: 'font', icon: Type, url: 'https://github.com/tokotype/PlusJakartaSans'},
  {key: 'icons', icon: Shapes, url: 'https://lucide.dev/license'},
] as const;

export function CreditsScreen({navigation}: ScreenProps<'Credits'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <CurvedHeader title={t('credits.title')} description={t('credits.description')} />
      <SettingsList>
        <SettingsGroup>
          {CREDITS.map(({key, icon, url}) => {
            const title = t(`credits.${key}.title`);
            return (
              <ButtonRow
                key={key}
                icon={icon}
                title={title}
                description={t(`credits.${key}.description`)}
                onPress={() => navigation.navigate('Source', {title, url})}
              />
            );
          })}
        </SettingsGroup>
      </SettingsList>
    </Screen>
  );
}
