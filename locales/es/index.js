import analytics from './analytics.json';
import auth from './auth.json';
import checkout from './checkout.json';
import connection from './connection.json';
import counts from './counts.json';
import drafts from './drafts.json';
import exportTexts from './export.json';
import home from './home.json';
import importTexts from './import.json';
import orders from './orders.json';
import products from './products.json';
import receiving from './receiving.json';
import register from './register.json';
import sales from './sales.json';
import sample from './sample.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shared from './shared.json';
import shifts from './shifts.json';
import stock from './stock.json';
import sync from './sync.json';
import team from './team.json';

export const es = {
  ...shared,
  analytics,
  auth,
  checkout,
  connection,
  counts,
  drafts,
  export: exportTexts,
  home,
  import: importTexts,
  orders,
  products,
  receiving,
  register,
  sales,
  sample,
  scanner,
  settings,
  shifts,
  stock,
  sync,
  team,
};
