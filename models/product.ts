/** What a shop's page can still offer the form when it gives no price. */
export type ProductFindings = {
  name: string | null;
  imageUrl: string | null;
};

export type Product = ProductFindings & {
  /** An exact amount as digits with a point: "89.9". */
  price: string;
  /**
   * Any ISO 4217 code; or the page's own sign, such as "$", where nothing says
   * which currency it stands for; or null where the page gives neither.
   */
  currency: string | null;
};
