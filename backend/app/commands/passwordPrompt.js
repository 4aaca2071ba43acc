import { text } from 'node:stream/consumers';
import promptForPassword from '@inquirer/password';
import { newPasswordField } from '@kettlebook/domain';
import Joi from 'joi';
import { validateInput } from '../errors.js';
import { hashNewPassword } from '../services/passwords.js';

const passwordSchema = Joi.object({ password: newPasswordField.required() });

/** The password is never an argument, because arguments appear in shell history and in `ps`. */
export const readPasswordHash = async () => {
    const password = process.stdin.isTTY
        ? await promptForPassword({ message: 'Password:', mask: true })
        : (await text(process.stdin)).split(/\r?\n/)[0];
    validateInput(passwordSchema, { password });
    return hashNewPassword(password);
};
