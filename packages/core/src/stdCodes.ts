/** India's STD codes of two and three digits. Every other has four. */
const SHORT_CODES = new Set(
  `11 20 22 33 40 44 79 80
  120 121 122 124 129 130 131 132 135 141 144 145 151 154 161 164 171 172 175 177 180 181 183 184 186 191 194
  212 215 217 230 231 233 240 241 250 251 253 257 260 261 265 268 278 281 285 286 288 291 294
  326 341 342 343 353 354 360 361 364 368 369 370 372 373 374 376 381 385 389
  413 416 421 422 423 424 427 431 435 451 452 461 462 468 469 470 471 472 474 475 476 477 478 479
  480 481 483 484 485 487 490 491 494 495 496 497 510 512 515 522 532 535 542 548 551 562 565 571 581 591 595
  612 621 631 641 651 657 661 663 671 674 680 712 721 724 731 733 734 744 747 751 755 761 771 788
  816 820 821 824 831 832 836 861 863 866 870 877 878 883 884 891`.split(/\s+/),
);

/**
 * The STD code of a ten-digit landline. From 6 up, landlines share their first digits with mobiles, so only a
 * city's code followed by 2 is taken for one.
 */
export function stdCodeOf(national: string): string | undefined {
  const short = [national.slice(0, 2), national.slice(0, 3)].find((code) => SHORT_CODES.has(code));
  if (/^[1-5]/.test(national)) return short ?? national.slice(0, 4);
  return short && national[short.length] === '2' ? short : undefined;
}
