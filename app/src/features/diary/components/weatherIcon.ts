import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';

/** The words that the weather chips offer. Any other text is kept too. */
export const WEATHER_ICONS = new Map([
  ['Fine', Sun],
  ['Cloudy', Cloud],
  ['Showers', CloudDrizzle],
  ['Rain', CloudRain],
  ['Storm', CloudLightning],
  ['Windy', Wind],
  ['Hot', ThermometerSun],
  ['Frost', Snowflake],
  ['Fog', CloudFog],
]);

export const weatherIcon = (weather = '') =>
  WEATHER_ICONS.get(weather) ?? CloudSun;
