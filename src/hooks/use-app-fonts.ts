import displayFont from '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';
import regularFont from '@expo-google-fonts/google-sans-flex/400Regular/GoogleSansFlex_400Regular.ttf';
import mediumFont from '@expo-google-fonts/google-sans-flex/500Medium/GoogleSansFlex_500Medium.ttf';
import semiboldFont from '@expo-google-fonts/google-sans-flex/600SemiBold/GoogleSansFlex_600SemiBold.ttf';
import proseFont from '@expo-google-fonts/libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf';
import { useFonts } from 'expo-font';

/** Loads the Latin fonts. Returns true once they have loaded or failed, leaving system fonts. */
export function useAppFonts(): boolean {
	const [isLoaded, error] = useFonts({
		DMSerifDisplay_400Regular: displayFont,
		GoogleSansFlex_400Regular: regularFont,
		GoogleSansFlex_500Medium: mediumFont,
		GoogleSansFlex_600SemiBold: semiboldFont,
		LibreBaskerville_400Regular: proseFont,
	});
	return isLoaded || error !== null;
}
