import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '../../../components/appearance';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { CategoryBranch } from '../../../domain/categoryTree';
import { useStyles } from './CategoryBranchRows.styles';

export function CategoryBranchRows({ parent, children }: CategoryBranch) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={parent.name}
        subtitle={
          children.length > 0
            ? t('categories.subcategoryCount', { count: children.length })
            : undefined
        }
        appearance={getCategoryAppearance(parent)}
        trailing={
          <IconButton
            icon="plus"
            label={t('categories.addSubcategory', { name: parent.name })}
            onPress={() =>
              navigation.navigate('CategoryEditor', { kind: parent.kind, parentId: parent.id })
            }
          />
        }
        onPress={() => navigation.navigate('CategoryEditor', { categoryId: parent.id })}
      />
      {children.map(child => {
        const { icon, accent } = getCategoryAppearance(child);
        return (
          <View key={child.id} style={styles.child}>
            <ListRow
              title={child.name}
              leading={<Icon name={icon} accent={accent} />}
              onPress={() => navigation.navigate('CategoryEditor', { categoryId: child.id })}
            />
          </View>
        );
      })}
    </>
  );
}
