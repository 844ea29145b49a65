import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';

import { useAppStateListener } from './use-app-state-listener';

/** Returns an instant of the current day, renewed when the app returns on a later day. */
export function useToday(): Date {
	const [today, setToday] = useState(() => new Date());
	useAppStateListener(() => {
		const now = new Date();
		if (!isSameDay(now, today)) setToday(now);
	});
	return today;
}
