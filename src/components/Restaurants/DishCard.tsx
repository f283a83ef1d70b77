import type { ReactElement } from 'react';
import type { MenuDish } from '../../../domain/contracts/aiModules';
import type { FoodContext } from '../../../domain/food';
import { rateMenuDish } from '../../../domain/restaurants/menuDishes';
import AppText from '../AppText';
import BulletList from '../BulletList';
import Card from '../Card';
import RatingBadge from '../RatingBadge';

interface Props {
  dish: MenuDish;
  context: FoodContext;
  notedAllergies: string[];
}

export default function DishCard({ dish, context, notedAllergies }: Props): ReactElement {
  const { rating, reasons, tip } = rateMenuDish(dish, context, notedAllergies);
  return (
    <Card title={dish.name} accessory={<RatingBadge rating={rating} />} gap="sm" testID="dish">
      {rating === 'unknown' ? (
        <AppText color="muted">We don't know this dish. Ask the staff what is in it.</AppText>
      ) : (
        <>
          <BulletList items={reasons} />
          <AppText variant="caption" color="muted">
            {tip}
          </AppText>
        </>
      )}
    </Card>
  );
}
