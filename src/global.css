@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-semibold: 'GoogleSansFlex_600SemiBold';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-prose: 'LibreBaskerville_400Regular';
	--font-chinese: 'NotoSerifSC_500Medium';
}

@theme inline static {
	--color-realized: var(--realized);
	--color-realized-soft: var(--realized-soft);
	--color-highlight: var(--highlight);
}

@layer theme {
	:root {
		@variant light {
			--background: #f6f5f2;
			--surface: #ffffff;
			--foreground: #1b1a18;
			--accent: #1b1a18;
			--accent-foreground: #f6f5f2;
			--muted: #6b6862;
			--border: #e4e2dd;
			--default: #eceae5;
			--segment: #ffffff;
			--realized: #875a08;
			--realized-soft: #fbefd2;
			--highlight: #fbe3a1;
			--danger: #c2332b;
			--backdrop: #00000073;
			--surface-shadow: 0 1px 3px 0 #0000000f;
			--overlay-shadow: 0 8px 24px 0 #0000002e;
		}

		@variant dark {
			--background: #0c0b0a;
			--surface: #1b1a18;
			--foreground: #f7f5f1;
			--accent: #f7f5f1;
			--accent-foreground: #0c0b0a;
			--muted: #a5a19a;
			--border: #2c2a27;
			--default: #282623;
			--segment: #45423d;
			--realized: #efc36b;
			--realized-soft: #362b13;
			--highlight: #5c4712;
			--danger: #f2776e;
			--backdrop: #000000a6;
			--surface-shadow: 0 0 0 0 #00000000;
			--overlay-shadow: 0 8px 24px 0 #00000066;
		}
	}
}
