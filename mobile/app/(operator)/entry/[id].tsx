export { EntryScreen as default } from '@/components/entry/EntryScreen';
