import { useApp, useMinuteMoment } from '../../context/appStore';
import { forecastItem } from '../../data/forecast';
import type { Forecast } from '../../data/forecast';
import type { Item } from '../../models/item';
import type { Profile } from '../../models/profile';
import type { Moment } from '../../models/time';

type ItemForecast = {
  forecast: Forecast | null;
  profile: Profile;
  moment: Moment;
};

/** Worked out after each change and once a minute, never on a mere tick. */
export default function useForecast(item: Item): ItemForecast {
  const ledger = useApp(state => state.ledger);
  const moment = useMinuteMoment();
  const forecast = forecastItem(ledger, item, moment);
  return { forecast, profile: ledger.profile, moment };
}
