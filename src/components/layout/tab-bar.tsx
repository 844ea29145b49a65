import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/timing';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

/** In the order of the screens in the tabs layout. */
const TABS = [
	{ labelKey: 'tabs.library', icon: Library },
	{ labelKey: 'tabs.prompts', icon: Sparkles },
	{ labelKey: 'tabs.settings', icon: Settings },
] as const;
const TAB_WIDTH = 96;
const LABEL_MAX_FONT_SCALE = 1.3;
/** React Native maps the tab role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { t } = useTranslation();
	const selectedIndex = state.index;
	const indicatorStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(selectedIndex * TAB_WIDTH, SPRING_CONFIG) }],
	}));

	function selectTab(index: number): void {
		const route = state.routes[index];
		if (route === undefined) return;
		// On the selected tab, this event scrolls its list to the top or pops its stack.
		navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		if (index !== selectedIndex) navigation.navigate(route.name);
	}

	return (
		<View
			className="items-center border-t border-border bg-surface"
			style={{ paddingBottom: insets.bottom }}
		>
			<View role="tablist" className="flex-row" style={{ height: TAB_BAR_HEIGHT }}>
				<Animated.View
					className="absolute top-2 left-5 h-8 w-14 rounded-full bg-default"
					style={indicatorStyle}
				/>
				{TABS.map(({ labelKey, icon }, index) => {
					const tone = index === selectedIndex ? 'foreground' : 'muted';
					return (
						<Touchable
							key={labelKey}
							role={TAB_ROLE}
							label={t(labelKey)}
							aria-selected={index === selectedIndex}
							onPress={() => selectTab(index)}
							className="items-center gap-2 pt-3.5"
							style={{ width: TAB_WIDTH }}
						>
							<Icon glyph={icon} tone={tone} />
							<AppText
								variant="captionStrong"
								tone={tone}
								maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
							>
								{t(labelKey)}
							</AppText>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
