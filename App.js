import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashPage from './src/components/CrashPage';
import { ICON_FONT } from './src/components/Icon';
import { NoticeProvider } from './src/components/NoticeProvider';
import TapShield from './src/components/TapShield';
import ViewCamera from './src/device/ViewCamera';
import EditorScreen from './src/screens/Editor';
import FacebookAlbumsScreen from './src/screens/FacebookAlbums';
import FacebookPhotosScreen from './src/screens/FacebookPhotos';
import HomeScreen from './src/screens/Home';
import LicencesScreen from './src/screens/Licences';
import TutorialScreen from './src/screens/Tutorial';
import { shieldLastTouch } from './src/utilities/lastTouch';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();
// Swipe-back would take a rightward stroke for itself.
const PAINTING = { gestureEnabled: false };
const PAGE_TITLE = { formatter: () => 'Lonehue' };

export default function App() {
    const [hasFonts, fontError] = useFonts({ DMSans_400Regular, DMSans_700Bold, ...ICON_FONT });
    if (!hasFonts && !fontError) return null;

    return (
        <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
            <ViewCamera />
            <SafeAreaProvider>
                <StatusBar style="light" />
                <TapShield>
                    <ErrorBoundary FallbackComponent={CrashPage}>
                        <ActionSheetProvider>
                            <NoticeProvider>
                                <NavigationContainer
                                    documentTitle={PAGE_TITLE}
                                    onStateChange={shieldLastTouch}
                                >
                                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                                        <Stack.Screen name="Home" component={HomeScreen} />
                                        <Stack.Screen
                                            name="Editor"
                                            component={EditorScreen}
                                            options={PAINTING}
                                        />
                                        <Stack.Screen
                                            name="Tutorial"
                                            component={TutorialScreen}
                                            options={PAINTING}
                                        />
                                        <Stack.Screen
                                            name="FacebookAlbums"
                                            component={FacebookAlbumsScreen}
                                        />
                                        <Stack.Screen
                                            name="FacebookPhotos"
                                            component={FacebookPhotosScreen}
                                        />
                                        <Stack.Screen name="Licences" component={LicencesScreen} />
                                    </Stack.Navigator>
                                </NavigationContainer>
                            </NoticeProvider>
                        </ActionSheetProvider>
                    </ErrorBoundary>
                </TapShield>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
