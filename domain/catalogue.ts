import type { Unit } from './units';

export interface CatalogueItem {
  name: string;
  /** Short names and other spellings. */
  aliases: string[];
  /** What it is sold by, unless a shop's own receipts say otherwise. */
  unit: Unit;
}

/** Items are parted by spaces, and an item's name is followed by its aliases after slashes. */
function soldBy(unit: Unit, items: string): CatalogueItem[] {
  return items.split(/\s+/).map((item) => {
    const [name, ...aliases] = item.split('/');
    return { name: name!, aliases, unit };
  });
}

const FLOWERS = `장미/로즈 스프레이장미/sp장미/스프레이로즈 국화 대국 소국 퐁퐁/폼폰/퐁퐁국화 과꽃 수레국화 거베라
  프리지아/후리지아/프리지어/후리 리시안셔스/리시안/리시안서스/리시안사스/유스토마/꽃도라지 스토크/스톡/비단향꽃무
  백합/나리 작약/피오니 라넌큘러스/라넌/라넌큐러스/러넌큘러스 튤립/튜울립/튜립 카라/칼라 해바라기
  스타티스/스타치스 안개 델피니움/델피늄/델피 카네이션/카네 다알리아/달리아 알스트로메리아/알스트로/알스
  아네모네 스위트피/스윗피 금어초/스냅드래곤 글라디올러스/글라디 맨드라미 천일홍 백일홍 메리골드/마리골드
  마트리카리아/마트리 옥시페탈룸/옥시/옥시페탈륨 왁스플라워/왁스 스카비오사/스카비 부바르디아/부바 아스틸베
  클레마티스 히아신스/히야신스 수선화 아이리스 용담 공작초 시네신스 미스티블루 솔리다고 캄파눌라 양귀비/포피
  코스모스 헬레보루스 니겔라 라이스플라워 아미초 미모사`;
const GREENS = `유칼립투스/유칼리/유칼 루스커스/루스쿠스 편백 조팝 설유화 레몬잎/레몬리프 엽란 몬스테라 남천 사철
  아스파라거스 스마일락스 아이비 명자란 냉이초 강아지풀 팜파스 버들 동백 개나리 목련`;
const STEMS = '수국 안스리움/안시리움/안스륨 심비디움/심비 호접란/호접 아마릴리스 프로테아 극락조 알리움 목화';

/** What the catalogue starts with. Every other name on a receipt is an item of its own, or a variety of one of these. */
export const CATALOGUE: readonly CatalogueItem[] = [
  ...soldBy('단', FLOWERS),
  ...soldBy('단', GREENS),
  ...soldBy('대', STEMS),
  ...soldBy('롤', '포장지 리본 부직포'),
  ...soldBy('박스', '플로랄폼/플로럴폼/오아시스'),
  ...soldBy('개', '꽃바구니/바구니 화병/꽃병 화분 쇼핑백 플로랄테이프/플로럴테이프/꽃테이프 워터픽/물대롱'),
  ...soldBy('묶음', '철사/와이어'),
];
