import { ProductSearchResults } from '../../components/ProductSearchResults';

const tracksStock = (product) => product.tracksStock;

/** Lists the products that match query and track stock. Inactive ones are included, because their stock can move. */
export function TransferSearchResults(props) {
  return <ProductSearchResults filter={tracksStock} {...props} />;
}
