import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  waitForRequestBodies,
  waitForRequestBody,
} from '../../../../test/actions';
import {
  buildProductSummary,
  createId,
} from '../../../../test/factories/common';
import { buildCatalogProduct } from '../../../../test/factories/listings';
import {
  buildLineMatch,
  buildPlan,
  buildPlanLine,
  buildQuantityDifference,
  buildShoppingList,
} from '../../../../test/factories/shoppingList';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const ADD_ROUTE = 'POST /shopping-list/lines';
const PLAN_ROUTE = 'GET /shopping-list/plan';
const ACCEPT_ROUTE = 'POST /shopping-list/plan/accept';

describe('the list', () => {
  const openList = () => {
    api.reply('GET /shopping-list', buildShoppingList());
    return renderApp({ screenName: 'ShoppingList' });
  };

  const scanBarcodes = async barcodes => {
    await openList();
    await pressButton('Okut');
    barcodes.forEach(barcode =>
      fireEvent(screen.getByTestId('barcode-scanner'), 'scan', barcode),
    );
  };

  test('a refused quantity returns to the saved one', async () => {
    api.reply(
      'PATCH /shopping-list/lines/{product_id}',
      createErrorBody('not_found', 'Bulunamadı.'),
      404,
    );
    await openList();

    fireEvent.changeText(await screen.findByLabelText(/^Adet:/), '50');

    await screen.findByText('Bulunamadı.');
    expect(await screen.findByDisplayValue('9')).toBeVisible();
  });

  test('each scan adds one unit', async () => {
    api.reply('GET /products', { items: [buildCatalogProduct()] });
    api.reply(ADD_ROUTE, buildShoppingList());

    await scanBarcodes(['8699999000010', '8699999000027']);

    const bodies = await waitForRequestBodies(ADD_ROUTE, 2);
    expect(bodies.map(body => body.lines[0].qty)).toEqual([1, 1]);
  });

  test('the scanner names a barcode that the catalog lacks', async () => {
    api.reply('GET /products', { items: [] });

    await scanBarcodes(['8699999000010']);

    expect(
      await screen.findByText('8699999000010: Katalogda yok.'),
    ).toBeVisible();
  });
});

describe('pasting', () => {
  const candidates = [
    buildProductSummary(),
    buildProductSummary({ name: 'Zindelya D3 K2 Damla' }),
  ];

  const reviewUncertainLine = async () => {
    api.reply('POST /shopping-list/matches', [
      buildLineMatch(),
      buildLineMatch({ status: 'uncertain', candidates }),
    ]);
    await renderApp({ screenName: 'PasteList' });
    fireEvent.changeText(screen.getByLabelText('Ürünler'), 'd3 k2 damla x 5');
    await pressButton('Ürünleri bul');
  };

  test('nothing is added while a line is uncertain', async () => {
    await reviewUncertainLine();

    expect(
      await screen.findByRole('button', {
        name: '1 satır seçiminizi bekliyor',
      }),
    ).toBeDisabled();
  });

  test('the chosen candidate is added with the pasted quantity', async () => {
    await reviewUncertainLine();

    await pressButton(/Zindelya/);
    await pressButton('2 ürünü listeye ekle');

    const body = await waitForRequestBody(ADD_ROUTE);
    expect(body.lines[0]).toEqual({ product_id: candidates[1].id, qty: 5 });
  });

  test('returning to the text keeps it', async () => {
    await reviewUncertainLine();

    await pressButton('Metni düzenle');

    expect(await screen.findByDisplayValue('d3 k2 damla x 5')).toBeVisible();
  });
});

describe('the plan', () => {
  const openPlan = plan => {
    api.reply(PLAN_ROUTE, plan);
    return renderApp({ screenName: 'PurchasePlan' });
  };

  test('a plan stopped by the time limit is not called the cheapest', async () => {
    await openPlan(buildPlan({ is_lowest: false }));

    await screen.findByText(/Daha uygunu olabilir/);
    expect(
      screen.queryByText(/En uygun sepet|daha düşük bir toplam yok/),
    ).toBeNull();
  });

  test('a surplus is explained', async () => {
    await openPlan(buildPlan({ surpluses: [buildQuantityDifference(9, 10)] }));

    expect(await screen.findByText('9 yerine 10 adet')).toBeOnTheScreen();
  });

  test('a partly available product is explained', async () => {
    await openPlan(buildPlan({ shortages: [buildQuantityDifference(20, 10)] }));

    expect(
      await screen.findByText('20 adet istediniz, 10 adet bulundu'),
    ).toBeOnTheScreen();
  });

  test('unavailable products can be followed', async () => {
    const shortages = [
      buildQuantityDifference(4, 0),
      buildQuantityDifference(2, 0),
    ];
    api.reply('GET /followed-products', []);
    await openPlan(buildPlan({ shortages }));

    await pressButton('Gelince haber ver');
    await pressButton('2 ürün için haber ver');

    expect(await waitForRequestBodies('POST /followed-products', 1)).toEqual([
      { product_ids: shortages.map(shortage => shortage.product.id) },
    ]);
  });

  test('accepting sends the new lines, the replaced lines and the total', async () => {
    const lines = [buildPlanLine(), buildPlanLine({ is_kept: true })];
    const replacedLine = {
      id: createId(),
      product: lines[0].product,
      seller_name: 'Falez Eczanesi',
      qty: 3,
    };
    await openPlan(buildPlan({ lines, replaced_lines: [replacedLine] }));

    await pressButton('Hepsini sepete ekle');

    expect(await waitForRequestBodies(ACCEPT_ROUTE, 1)).toEqual([
      {
        lines: [{ offer_id: lines[0].offer_id, qty: 10 }],
        replaced_line_ids: [replacedLine.id],
        total_kurus: 175490,
      },
    ]);
  });

  test('a changed price shows the new plan', async () => {
    api.reply(ACCEPT_ROUTE, createErrorBody('plan_changed', 'Değişti.'), 409);
    await openPlan(buildPlan());
    await screen.findAllByText('₺904,90');
    api.reply(PLAN_ROUTE, buildPlan({ total_kurus: 95490 }));

    await pressButton('Hepsini sepete ekle');

    expect(await screen.findByText('₺954,90')).toBeOnTheScreen();
  });

  test('an open checkout leads to the cart', async () => {
    api.reply(
      PLAN_ROUTE,
      createErrorBody('checkout_already_open', 'Ödemeniz var.'),
      409,
    );
    await renderApp({ screenName: 'PurchasePlan' });

    await pressButton('Sepete git');

    expect(screen.getByRole('tab', { name: /Sepet/ })).toBeSelected();
  });
});
