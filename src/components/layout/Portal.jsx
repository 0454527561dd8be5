import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { PortalContext } from '../../contexts/PortalContext';

/** Renders `children` in the PortalHost, with this position's navigation and form contexts. */
export default function Portal({ children }) {
  const id = useId();
  const { setLayer, removeLayer } = useContext(PortalContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();

  useLayoutEffect(() => {
    // A field under the new layer must not keep the focus.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  useLayoutEffect(() => {
    setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {form ? <FormProvider {...form}>{children}</FormProvider> : children}
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, form, id, navigation, route, setLayer]);

  return null;
}
