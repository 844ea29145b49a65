import type { CategoryId } from './categories';

export interface LandscapePalette {
	readonly sky: string;
	readonly sun: string;
	/** Far to near. */
	readonly hills: readonly [string, string, string];
	/** Centre of the sun, in percent of the picture's width and height. */
	readonly sunPosition: readonly [x: number, y: number];
	readonly isMirrored: boolean;
}

/** The illustration of each category. `morning` is also the app's own picture. */
export const LANDSCAPES = {
	money: {
		sky: '#DDEBCB',
		sun: '#FFF6D6',
		hills: ['#7FB069', '#3F7A4C', '#1F4A35'],
		sunPosition: [72, 43],
		isMirrored: false,
	},
	confidence: {
		sky: '#FAD9C1',
		sun: '#FFF3E0',
		hills: ['#EE9460', '#C95A35', '#7A2E22'],
		sunPosition: [30, 43],
		isMirrored: true,
	},
	morning: {
		sky: '#FDEFC4',
		sun: '#FFFFFF',
		hills: ['#F3CB6B', '#DFA03C', '#94601F'],
		sunPosition: [52, 43],
		isMirrored: false,
	},
	career: {
		sky: '#D3E5F5',
		sun: '#FFFFFF',
		hills: ['#7FAEDB', '#4176B4', '#213F6E'],
		sunPosition: [76, 40],
		isMirrored: true,
	},
	health: {
		sky: '#CFEDE6',
		sun: '#FFFFFF',
		hills: ['#72C2B2', '#33897F', '#17514E'],
		sunPosition: [46, 36],
		isMirrored: false,
	},
	relationships: {
		sky: '#F9DCE3',
		sun: '#FFF5F0',
		hills: ['#E994AC', '#C2587D', '#722C4D'],
		sunPosition: [62, 44],
		isMirrored: true,
	},
	evening: {
		sky: '#3B3A78',
		sun: '#F5EFD8',
		hills: ['#5B58A8', '#2C2A63', '#171637'],
		sunPosition: [74, 38],
		isMirrored: false,
	},
	'big-goals': {
		sky: '#E6DAF4',
		sun: '#FFF8E8',
		hills: ['#B08FDB', '#7A54B3', '#402A6B'],
		sunPosition: [56, 40],
		isMirrored: true,
	},
} as const satisfies Record<CategoryId, LandscapePalette>;
