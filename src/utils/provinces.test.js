import appData from '../../assets/provinces/provinces.json';
import serverData from '../../server/raftan/members/data/provinces.json';
import { listDistrictOptions, PROVINCE_OPTIONS } from './provinces';

test('the app and the server have the same provinces and districts', () => {
  expect(appData).toEqual(serverData);
});

test('all 81 provinces are listed', () => {
  expect(PROVINCE_OPTIONS).toHaveLength(81);
});

test('districts are in Turkish alphabetical order', () => {
  expect(listDistrictOptions('Yalova').map(option => option.label)).toEqual([
    'Altınova',
    'Armutlu',
    'Çınarcık',
    'Çiftlikköy',
    'Merkez',
    'Termal',
  ]);
});
