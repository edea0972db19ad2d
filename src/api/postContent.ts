import type { BowlContent, Order } from '../domain/bowlRecord';
import type { PostContent } from './types';

/** Apart from the first photo, these are the only fields of a record that leave the phone. */
export function buildPostContent(bowl: BowlContent): PostContent {
  return {
    shopId: bowl.shopId,
    servedAt: bowl.servedAt,
    call: {
      garlic: bowl.callGarlic,
      veg: bowl.callVeg,
      fat: bowl.callFat,
      seasoning: bowl.callSeasoning,
    },
    noodleAmount: bowl.noodleAmount,
  };
}

export function getPostOrder({ call, noodleAmount }: PostContent): Order {
  return {
    callGarlic: call.garlic,
    callVeg: call.veg,
    callFat: call.fat,
    callSeasoning: call.seasoning,
    noodleAmount,
    firm: false,
    light: false,
    lessOil: false,
  };
}
