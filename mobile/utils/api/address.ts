import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || `http://${developmentHost}:4000`;
