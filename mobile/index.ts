import 'expo-router/entry';
import { drainQueue } from '@/store/captures/unattended';
import { watchForCrashes } from '@/store/crashes';
import { defineBackgroundTask } from '@/utils/device/backgroundTask';

watchForCrashes();

// Android runs this file and draws no screen, so nothing under app/ is loaded.
defineBackgroundTask(() => drainQueue());
