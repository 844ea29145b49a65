import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { twJoin } from 'tailwind-merge';

import type { LandscapePalette } from '@/constants/landscapes';

/** Far to near, in a 100 by 100 box. */
const HILL_PATHS = [
	'M0 54C8 56 14 58 22 57C32 55 37 50 46 50C58 50 64 61 77 62C86 62 93 59 100 56V100H0Z',
	'M0 70C7 68 12 66 20 66C32 66 37 74 48 74C62 74 67 62 81 62C89 62 94 64 100 67V100H0Z',
	'M0 87C8 89 14 90 22 89C32 88 37 84 47 84C60 84 66 92 79 92C87 92 93 90 100 88V100H0Z',
] as const;

interface LandscapeProps {
	readonly palette: LandscapePalette;
	/** Sets the size and corners. The hills stretch to any shape and the sun stays round. */
	readonly className: string;
}

export function Landscape({ palette, className }: LandscapeProps): ReactNode {
	const [sunX, sunY] = palette.sunPosition;
	return (
		<View
			aria-hidden
			className={twJoin('overflow-hidden', className)}
			style={{ backgroundColor: palette.sky }}
		>
			<View
				className="absolute h-[40%] w-full items-center"
				style={{ left: `${sunX - 50}%`, top: `${sunY - 20}%` }}
			>
				<View
					className="aspect-square h-full rounded-full"
					style={{ backgroundColor: palette.sun }}
				/>
			</View>
			<View className="absolute inset-0">
				<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
					<G transform={palette.isMirrored ? 'translate(100 0) scale(-1 1)' : undefined}>
						{HILL_PATHS.map((path, index) => (
							<Path key={path} d={path} fill={palette.hills[index]} />
						))}
					</G>
				</Svg>
			</View>
		</View>
	);
}
