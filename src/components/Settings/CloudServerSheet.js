import {useSelector} from 'react-redux';
import FormInput from 'common/Form/FormInput';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {cloudServerSchema} from 'formats/cloudServerSchema';
import {selectSettings} from 'store/selectors';

const NO_SERVER = {issuer: '', clientId: '', folderUrl: ''};

const CloudServerSheet = ({onConnect}) => {
  const {cloudServer} = useSelector(selectSettings);
  const form = useSchemaForm(cloudServerSchema, cloudServer ?? NO_SERVER);
  const {control} = form;
  return (
    <FormSheet
      title="Your cloud server"
      caption="A WebDAV folder with OpenID Connect sign-in"
      saveTitle="Connect"
      form={form}
      onSave={onConnect}>
      <FormInput
        control={control}
        name="issuer"
        label="Sign-in address"
        kind="address"
        placeholder="https://"
      />
      <FormInput
        control={control}
        name="clientId"
        label="Client ID"
        kind="code"
      />
      <FormInput
        control={control}
        name="folderUrl"
        label="Folder address"
        kind="address"
        placeholder="https://"
      />
    </FormSheet>
  );
};

export default CloudServerSheet;
