import type { Language } from './problems';

export const REJECT_PRESETS = ['blurred', 'dark', 'cutOff', 'notReceipt', 'duplicate'] as const;
export type RejectPreset = (typeof REJECT_PRESETS)[number];

/** A stored reason is recognised by its sentence, so rewording one takes a migration. */
export const PRESET_REASONS: Record<RejectPreset, Record<Language, string>> = {
  blurred: { en: 'The photo is too blurred to read.', ko: '사진이 흐려서 글씨를 읽을 수 없어요.' },
  dark: { en: 'The photo is too dark to read.', ko: '사진이 어두워서 글씨를 읽을 수 없어요.' },
  cutOff: { en: 'Part of the receipt is cut off.', ko: '영수증 일부가 잘렸어요.' },
  notReceipt: { en: 'This is not a photo of a receipt.', ko: '영수증 사진이 아니에요.' },
  duplicate: { en: 'This receipt is already registered.', ko: '이미 등록된 영수증이에요.' },
};

export const SHOP_PRESETS = ['unreadable', 'mismatch', 'notCertificate'] as const;

export const SHOP_PRESET_REASONS: Record<(typeof SHOP_PRESETS)[number], Record<Language, string>> = {
  unreadable: {
    en: 'We cannot read the certificate. Please photograph it again.',
    ko: '사업자등록증 글씨가 잘 보이지 않아요. 다시 찍어 주세요.',
  },
  mismatch: {
    en: 'The details differ from the certificate. Please check them.',
    ko: '입력하신 정보가 사업자등록증과 달라요. 확인해 주세요.',
  },
  notCertificate: {
    en: 'Please attach the business registration certificate.',
    ko: '사업자등록증 사진을 첨부해 주세요.',
  },
};

/** A preset reason in the reader's language, whichever the operator chose it in. Her own words stay as typed. */
export function rejectReasonIn(reason: string, language: Language): string {
  const presets = Object.values({ ...PRESET_REASONS, ...SHOP_PRESET_REASONS });
  return presets.find((preset) => Object.values(preset).includes(reason))?.[language] ?? reason;
}
